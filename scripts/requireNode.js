// Plain JavaScript, because the Node versions that it turns away cannot run TypeScript.
const [major, minor] = process.versions.node.split('.').map(Number);
// `fs.mkdtempDisposable` came in 24.4.
if (major < 24 || (major === 24 && minor < 4)) {
  console.error(`Evenbrief needs Node 24.4 or later. Install it in place of ${process.version}.`);
  process.exit(1);
}
