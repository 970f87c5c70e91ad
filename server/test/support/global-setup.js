import { dropDatabase } from '../../dev/postgres.js';
import { createTestDatabase } from './test-database.js';

export default async function createTemplateDatabase(project) {
  const templateUrl = await createTestDatabase();

  project.provide('templateDatabaseUrl', templateUrl);

  return () => dropDatabase(templateUrl);
}
