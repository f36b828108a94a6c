const LOCK_NAME = 'cabsight.preview';

/** Resolves once no other tab runs the preview. Only one tab can open the SQLite files. */
export async function waitForOtherTabs(): Promise<void> {
  const notice = document.createElement('p');
  notice.textContent =
    'The preview is open in another tab. It starts here when you close that tab.';
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === LOCK_NAME)) document.body.prepend(notice);

  await new Promise<void>((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until this promise settles, which it never does, or the tab closes.
      return new Promise(() => {});
    });
  });
  notice.remove();
}
