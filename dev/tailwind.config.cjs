module.exports = require("@minutewell/mobile/tailwind.config");
