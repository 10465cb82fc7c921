// Progressive enhancement only: every page works without this script.

const darkModeQuery = matchMedia("(prefers-color-scheme: dark)");

function applyColorScheme() {
  document.documentElement.dataset.bsTheme = darkModeQuery.matches ? "dark" : "light";
}

applyColorScheme();
darkModeQuery.addEventListener("change", applyColorScheme);

function focusFirstInput(container) {
  const candidates = [
    ...container.querySelectorAll("[aria-invalid], .field:has(.field-error) input"),
    ...container.querySelectorAll("input, select, textarea"),
    ...container.querySelectorAll("[data-close-dialog]"),
  ];
  const input = candidates.find((candidate) => candidate.checkVisibility());
  // Space on an unchecked radio button would change the choice.
  const checkedRadio = input?.closest("fieldset")?.querySelector("[type=radio]:checked");
  (checkedRadio ?? input)?.focus();
}

async function readFormPanel(response) {
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  const form = page.querySelector("[data-form-panel]");
  if (!form) throw new Error(`response from ${response.url} has no form panel`);
  return form;
}

function showInDialog(form) {
  const dialog = document.getElementById("form-dialog");
  document.querySelector(":popover-open")?.hidePopover();
  dialog.replaceChildren(form);
  dialog.showModal();
  focusFirstInput(dialog);
}

/** A refusal stays in the dialog, over the page that it is about. */
async function submitFromDialog(form, submitter) {
  const response = await fetch(form.action, {
    method: "POST",
    headers: { "X-Form-Dialog": "true" },
    body: new URLSearchParams(new FormData(form, submitter)),
  });
  if (response.status === 204) location.assign(response.headers.get("Location"));
  else showInDialog(await readFormPanel(response));
}

/** `form.submit()` fires no submit event, but also leaves out the pressed button's value. */
function submitAsPage(form, submitter) {
  const input = document.createElement("input");
  Object.assign(input, { type: "hidden", name: submitter?.name ?? "", value: submitter?.value });
  form.append(input);
  form.submit();
  input.remove();
}

async function hasSessionEnded() {
  const response = await fetch("/admin/session", { cache: "no-store", redirect: "manual" });
  return response.type === "opaqueredirect";
}

/** Without a session the server would redirect to the sign-in page and discard the input. */
async function submitFormPanel(form, submitter) {
  const isInDialog = form.closest("dialog") !== null;
  const sessionNotice = form.querySelector("[data-session-notice]");
  sessionNotice.hidden = true;
  if (await hasSessionEnded()) {
    form.ariaBusy = null;
    form.toggleAttribute("data-unsaved", true);
    sessionNotice.hidden = false;
    sessionNotice.querySelector("a").focus();
  } else if (isInDialog) {
    await submitFromDialog(form, submitter);
  } else {
    submitAsPage(form, submitter);
  }
}

document.addEventListener("click", (event) => {
  const link = event.target.closest("a");
  if (!link || event.metaKey || event.ctrlKey) return;
  if ("dialog" in link.dataset) {
    event.preventDefault();
    fetch(link.href)
      .then(readFormPanel)
      .then(showInDialog, () => location.assign(link.href));
  } else if ("closeDialog" in link.dataset && link.closest("dialog")) {
    event.preventDefault();
    link.closest("dialog").close();
  }
});

document.addEventListener("submit", (event) => {
  const form = event.target;
  if (form.method !== "post") return;
  if (form.ariaBusy) {
    event.preventDefault();
    return;
  }
  form.ariaBusy = "true";
  if ("formPanel" in form.dataset) {
    event.preventDefault();
    // The form's request id makes it safe to send again.
    submitFormPanel(form, event.submitter).catch(() => submitAsPage(form, event.submitter));
  }
});

// The back button can restore a page whose form was being submitted.
addEventListener("pageshow", () => {
  for (const form of document.forms) form.ariaBusy = null;
});

document.addEventListener("change", ({ target: input }) => {
  if ("submitOnChange" in input.dataset) {
    // The fragment returns the focus to this input, for the next arrow key.
    input.form.action = `#${input.id}`;
    input.form.requestSubmit();
  }
  if ("maxBytes" in input.dataset) {
    const maxBytes = Number(input.dataset.maxBytes);
    const isTooLarge = input.files[0]?.size > maxBytes;
    input.setCustomValidity(isTooLarge ? `Choose a file up to ${maxBytes / 2 ** 20} MB.` : "");
    input.reportValidity();
  }
});

document.addEventListener("keydown", (event) => {
  if (event.key !== "/" || event.metaKey || event.ctrlKey) return;
  if (event.target.matches("input, select, textarea")) return;
  event.preventDefault();
  document.getElementById("account-search")?.focus();
});

document.addEventListener("DOMContentLoaded", () => {
  const form = document.querySelector("[data-form-panel], .standalone form");
  if (form && !location.hash) focusFirstInput(form);
});
