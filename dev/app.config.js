module.exports = { ...require('../app.config'), web: { output: 'single' } };
