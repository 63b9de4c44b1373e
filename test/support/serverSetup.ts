import { startStack } from '../../dev/stack/startStack';
import { provideStack } from './provideStack';

export default () => provideStack(startStack);
