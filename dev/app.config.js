const createAppConfig = require("../app.config");

module.exports = (context) => ({ ...createAppConfig(context), name: "Fairfour (dev)" });
