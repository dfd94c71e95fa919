const PAGE_SIZE = 250;

/** An immutable run of history records, stored under its own key. */
export interface Page<Item> {
  id: string;
  records: readonly Item[];
}

export interface PagedRecords<Item> {
  pages: Page<Item>[];
  /** The newest records, which the document itself holds. */
  tail: readonly Item[];
}

function isPageAt<Item>(page: Page<Item>, records: readonly Item[], startIndex: number): boolean {
  return page.records.every((record, offset) => record === records[startIndex + offset]);
}

/**
 * Splits `records` into pages and reuses each of `storedPages` that is still intact, wherever it
 * now starts. Removing one old record therefore rewrites one page, not all the later ones.
 */
export function paginateRecords<Item>(
  records: readonly Item[],
  storedPages: readonly Page<Item>[],
  createId: () => string,
): PagedRecords<Item> {
  const pageByFirstRecord = new Map(storedPages.map((page) => [page.records[0], page]));
  const pages: Page<Item>[] = [];
  let pendingStart = 0;
  let index = 0;

  function flushPendingRecords() {
    if (index > pendingStart) {
      pages.push({ id: createId(), records: records.slice(pendingStart, index) });
    }
    pendingStart = index;
  }

  while (index < records.length) {
    const storedPage = pageByFirstRecord.get(records[index]);
    if (storedPage && isPageAt(storedPage, records, index)) {
      flushPendingRecords();
      pages.push(storedPage);
      index += storedPage.records.length;
      pendingStart = index;
    } else {
      index += 1;
      if (index - pendingStart === PAGE_SIZE) flushPendingRecords();
    }
  }
  return { pages, tail: records.slice(pendingStart) };
}
