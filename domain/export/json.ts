import { SYSTEM_CATEGORIES, SYSTEM_CATEGORY_IDS } from '../categories';
import type { Instant } from '../day';
import type { Language } from '../text';
import { EXPORT_VERSION, EXPORTED_COLLECTIONS, getExportRecords, type UserData } from './userData';

export function exportJson(userData: UserData, language: Language, exportedAt: Instant): string {
  const systemCategories = SYSTEM_CATEGORY_IDS.map((id) => ({
    id,
    name: SYSTEM_CATEGORIES[id][language],
    kind: SYSTEM_CATEGORIES[id].kind,
  }));
  const collections = Object.fromEntries(
    EXPORTED_COLLECTIONS.map((collection) => [collection, getExportRecords(userData, collection)]),
  );
  return JSON.stringify({
    format: 'alcorte-export',
    version: EXPORT_VERSION,
    exportedAt,
    systemCategories,
    ...collections,
  });
}
