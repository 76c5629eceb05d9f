/** Environment variables whose values are written into the phone's bundle. */
exports.BUILD_SETTINGS = ['BIDFINDER_SERVER_URL', 'BUGSNAG_API_KEY'];
