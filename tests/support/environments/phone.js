const { testEnvironment } = require('@react-native/jest-preset');

const addTimeZoneControl = require('./addTimeZoneControl');

module.exports = addTimeZoneControl(require(testEnvironment));
