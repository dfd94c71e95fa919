const NOTICE_DURATION_MS = 6000;

/** Stands in for what the phone itself would show, outside the app. */
export function showNotice(text: string, onClick?: () => void): void {
  const notice = document.createElement('button');
  notice.textContent = text;
  notice.style.cssText =
    'position:fixed;z-index:9999;top:8px;left:50%;transform:translateX(-50%);padding:14px 20px;' +
    'border:0;border-radius:14px;background:#222;color:#fff;font:15px system-ui;cursor:pointer';
  notice.onclick = () => {
    notice.remove();
    onClick?.();
  };
  document.body.append(notice);
  if (!onClick) setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
