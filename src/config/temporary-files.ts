/** Folders in the cache area. A shared file must outlive its share sheet, so each is emptied before its next use and at start-up. */
export const TEMPORARY = 'temporary';
export const PDF_FOLDER = `${TEMPORARY}/pdf`;
export const BACKUP_FOLDER = `${TEMPORARY}/backup`;
export const SHARED_BACKUP_FOLDER = `${TEMPORARY}/shared-backup`;
