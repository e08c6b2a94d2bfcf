// Plain JavaScript, because the Node versions that it turns away cannot run TypeScript.
if (Number.parseInt(process.versions.node) < 24) {
  console.error(`Evenbrief needs Node 24 or later. Install it in place of ${process.version}.`);
  process.exit(1);
}
