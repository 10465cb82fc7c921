// Redraws each row marked `data-pending` until the job that it waits for has ended.

const REFRESH_INTERVAL_MS = 2000;
// Each request restarts the session's idle timeout, so the polling must end.
const MAX_REFRESH_COUNT = 30;

async function refreshPendingRows() {
  for (let count = 0; count < MAX_REFRESH_COUNT; count++) {
    const rows = document.querySelectorAll("[data-pending]");
    if (rows.length === 0) return;
    await new Promise((resolve) => setTimeout(resolve, REFRESH_INTERVAL_MS));
    const response = await fetch(location.href);
    const page = new DOMParser().parseFromString(await response.text(), "text/html");
    for (const row of rows) row.replaceWith(page.getElementById(row.id) ?? row);
  }
}

refreshPendingRows().catch(console.warn);
