module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // It reads the source as written, so it runs first.
    'babel-plugin-react-compiler',
    // zod 4 uses `export * as name`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { cwd: 'packagejson', alias: { '@': './src' } }],
    ['transform-inline-environment-variables', { include: ['API_BASE_URL'] }],
  ],
};
