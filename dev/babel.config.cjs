module.exports = require("@minutewell/mobile/babel.config");
