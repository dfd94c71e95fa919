interface Identified {
  id: string;
}

interface Ordered extends Identified {
  order: number;
}

export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function updateById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  fields: Partial<NoInfer<Item>>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...fields } : item));
}

export function sortByOrder<Item extends Ordered>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.order - second.order);
}

export function getNextOrder(items: readonly Ordered[]): number {
  return items.reduce((nextOrder, item) => Math.max(nextOrder, item.order + 1), 0);
}

/** Items that `orderedIds` does not list keep their order value. */
export function applyOrder<Item extends Ordered>(
  items: readonly Item[],
  orderedIds: readonly string[],
): Item[] {
  return items.map((item) => {
    const order = orderedIds.indexOf(item.id);
    return order === -1 ? item : { ...item, order };
  });
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
