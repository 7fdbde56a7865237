module.exports = require('@mathani/config/eslint');
