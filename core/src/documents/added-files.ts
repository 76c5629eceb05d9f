export const ADDED_FILE_MB = 50;
export const ADDED_FILES_PER_BID = 20;

/** The app says it before sending, and the server to any other client. */
export const ADDED_FILE_TOO_LARGE = `That file is over ${ADDED_FILE_MB} MB. If it is a ZIP, add its main files one by one.`;
