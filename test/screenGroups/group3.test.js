import { defineGroup } from './defineGroup';

defineGroup(__filename);
