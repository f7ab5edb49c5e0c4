const isOwn = (file) => !file.includes('node_modules');

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': { sources: isOwn } }]] };
