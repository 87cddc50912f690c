const { makeMutable } = require('react-native-reanimated');

/** The reading of Reanimated's sensors, as far as it tells the screen's angle. A test can set it. */
module.exports = { screenSensor: makeMutable({ interfaceOrientation: 0 }) };
