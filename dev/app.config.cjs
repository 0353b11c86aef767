module.exports = require("@minutewell/mobile/app.config");
