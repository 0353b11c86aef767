module.exports = require("@minutewell/mobile/createMetroConfig")(__dirname);
