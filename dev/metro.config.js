module.exports = require('@pista-b/mobile-app/metro.base')(__dirname);
