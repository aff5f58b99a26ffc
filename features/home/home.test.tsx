import fixtures from '@/dev/fixtures/home';
import { testFixtures } from '@/tests/support/renderFixture';

testFixtures(fixtures);
