// Screens and sheets have no URLs. Each gets a blank history entry instead, so that the browser's
// Back button, and Android's in the installed app, closes it rather than leaving the app.
const backHandlers = [];
let historyDepth = getHistoryDepth();

function getHistoryDepth() {
  return window.history.state?.depth ?? 0;
}

function addMissingHistoryEntries() {
  while (historyDepth < backHandlers.length) {
    historyDepth += 1;
    window.history.pushState({ depth: historyDepth }, '');
  }
}

window.addEventListener('popstate', () => {
  const isBackward = getHistoryDepth() < historyDepth;
  historyDepth = getHistoryDepth();
  if (isBackward && backHandlers.length > 0) {
    backHandlers.at(-1)();
  } else if (isBackward) {
    // This entry belonged to a screen that has been closed from within the app.
    window.history.back();
  }
});

export const browser = {
  /** Makes `handler` the one that Back calls. Returns the function that removes it. */
  addBackHandler(handler) {
    backHandlers.push(handler);
    addMissingHistoryEntries();
    return () => {
      backHandlers.splice(backHandlers.indexOf(handler), 1);
    };
  },
  /** Asks before the page is left, until the returned function is called. */
  addUnloadWarning() {
    const preventUnload = event => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  },
  reloadPage: () => window.location.reload(),
};
