module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations import their .sql files.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
