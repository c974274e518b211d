module.exports = require('./metro-setup')(__dirname)
