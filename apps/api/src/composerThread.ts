// The module that each thread of the poster composer's pool runs.
import { loadContent } from './catalog/content/loadContent';
import { createPosterComposer } from './generation/composition/createPosterComposer';
import { warmUpComposer } from './generation/composition/warmUpComposer';

const composer = createPosterComposer(loadContent());
await warmUpComposer(composer);

export default composer.composePosters;
