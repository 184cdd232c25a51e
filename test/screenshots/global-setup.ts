import { ensureDemoGroup } from '../../dev/demo/seed-demo-group';
import { createTestHttpClient } from '../support/http-client';

export default function seedDemoData() {
  return ensureDemoGroup(createTestHttpClient(), process.env.TEST_DATABASE_URL);
}
