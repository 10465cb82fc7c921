const POLL_INTERVAL_MS = 1000;

const progressBar = document.getElementById("import-progress");

async function pollProgress() {
  try {
    const response = await fetch(progressBar.dataset.url);
    // A redirect leads to the sign-in page.
    const progress = response.redirected ? { isRunning: false } : await response.json();
    if (progress.isRunning === false) {
      location.reload();
      return;
    }
    if (progress.percent > 0) progressBar.value = progress.percent;
  } catch (error) {
    // The job goes on without this page, and the next poll may succeed.
    console.warn(error);
  }
  setTimeout(pollProgress, POLL_INTERVAL_MS);
}

setTimeout(pollProgress, POLL_INTERVAL_MS);
