module.exports = require('@pista-b/mobile-app/babel.config');
