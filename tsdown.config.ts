import { defineConfig } from 'tsdown';

// All but the root package's own dependencies, which are native, goes into the bundle.
export default defineConfig({
  entry: 'server/src/cli/docflow.ts',
  outDir: 'server/dist',
  platform: 'node',
  target: 'node20.19',
  fixedExtension: true,
  shims: true,
  dts: false,
  deps: { onlyBundle: false },
});
