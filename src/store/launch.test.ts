import { buildSync } from 'esbuild';

const FIRST_FRAME = ['index.ts', 'app/_layout.tsx', 'app/(tabs)/_layout.tsx', 'app/(tabs)/index.tsx'];

const HEAVY = [
  /^(yup|formik|@sentry|@shopify|react-native-(svg|gesture-handler|reanimated)|@react-native-community\/datetime)/,
  /^(date-fns|@expo\/vector-icons|@expo-google-fonts\/inter)$/,
  /^expo-(av|image-\w+|notifications|print|speech)$/,
  /^src\/(rules\/schemas|components\/(guide|history|report|quiz|education|profile|auth))\//,
  /^src\/components\/bodyMap\/(?!markWords)/,
];

/** Each module that a phone evaluates for Home's first frame, with the one that brings it in. */
function modulesAtLaunch(): Map<string, string> {
  const { inputs } = buildSync({
    entryPoints: FIRST_FRAME,
    outdir: 'unused',
    write: false,
    bundle: true,
    metafile: true,
    packages: 'external',
    loader: { '.png': 'empty', '.mp4': 'empty' },
  }).metafile;
  const importers = new Map(FIRST_FRAME.map((file) => [file, '']));
  for (const [file] of importers) {
    for (const { path, kind } of inputs[file]?.imports ?? []) {
      if (kind === 'import-statement' && !importers.has(path)) importers.set(path, file);
    }
  }
  return importers;
}

test('no heavy module is evaluated before Home’s first frame', () => {
  const modules = modulesAtLaunch();
  expect([...modules.keys()]).toEqual(expect.arrayContaining(['expo-sqlite', 'src/rules/digest.ts']));
  expect([...modules].filter(([name]) => HEAVY.some((heavy) => heavy.test(name)))).toEqual([]);
});
