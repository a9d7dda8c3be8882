/** A phone runs one instance of the app, so there is no other tab to coordinate with. */
export const tabs = {
  broadcast() {},
  subscribe: () => () => {},
  runExclusive: (_name, work) => work(),
};
