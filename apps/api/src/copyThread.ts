// The module that the thread of the copy composer runs.
import { loadContent } from './catalog/content/loadContent';
import { createCopyComposer } from './generation/copies/createCopyComposer';

export default createCopyComposer(loadContent()).composeCopy;
