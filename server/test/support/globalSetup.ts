import {randomBytes} from 'node:crypto';
import {dropDatabase, prepareDatabase} from '../../dev/localDatabase.ts';

export default async function createTemplateDatabase(project) {
  const templateName = `pricelark_test_${randomBytes(4).toString('hex')}`;
  await prepareDatabase(templateName);
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
