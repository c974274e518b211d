module.exports = require('../mobile/metro-setup')(__dirname)
