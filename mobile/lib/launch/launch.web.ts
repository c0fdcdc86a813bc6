// The router would otherwise draw a screen at the root only to be sent on from it.
const base = process.env.EXPO_BASE_URL ?? '';
if ([base, `${base}/`].includes(location.pathname)) history.replaceState(null, '', `${base}/inbox`);

// The first use of Intl reads the browser's locale data, which another thread can do while the modules load.
const readLocaleData =
  "'a'.localeCompare('b'); new Date().toLocaleString(undefined, { timeZone: 'UTC' }); close()";
try {
  new Worker(URL.createObjectURL(new Blob([readLocaleData], { type: 'text/javascript' })));
} catch {
  // The start is then only slower.
}

// Libraries make errors while they load, and to trace one through the bundle's top level V8 parses all of it again.
// An import() would be a second download.
queueMicrotask(() => require('./everything'));

export {};
