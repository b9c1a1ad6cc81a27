/** Each layer of src/ imports only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'store',
  'diagnostics',
  'services',
];
const SHIPPED_CODE = '^(index\\.ts|App\\.tsx|(src|modules|core|server|station)/)';

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'shipped-code-stands-alone',
      from: { path: SHIPPED_CODE },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'core-has-no-platform-code',
      from: { path: '^core/' },
      to: { pathNot: '^core/|node_modules/(zod|i18next|date-fns)/' },
    },
    {
      name: 'diagnostics-have-no-react',
      from: { path: '^src/diagnostics/' },
      to: { path: 'node_modules/(react|expo)' },
    },
    {
      name: 'only-services-import-native-modules',
      from: { path: '^src/', pathNot: '^src/services/' },
      to: { path: '^modules/' },
    },
    ...LAYERS.slice(1).map((layer, index) => ({
      name: `${layer}-imports-lower-layers-only`,
      from: { path: `^src/${layer}/` },
      to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
    })),
  ].map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
