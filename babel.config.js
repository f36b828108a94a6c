// Read by the jest-expo presets. Metro applies the same preset to each Expo project by default.
module.exports = { presets: ['babel-preset-expo'] };
