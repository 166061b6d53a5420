import { useTranslation } from 'react-i18next';

import type { TemplateFilter, TemplateSummary } from '../../api/types';
import { useTemplateRow } from '../../hooks/useTemplates';
import { TemplateRow } from './TemplateRow';

const MAX_COUNT_PER_FESTIVAL = 2;
const VIDEO_FILTER: TemplateFilter = { type: 'video' };

/** Returns nothing while they load or if they fail, because the row is complete without them. */
function useFestivalVideos(occasionId: string | undefined): TemplateSummary[] {
  const videos = useTemplateRow({ ...VIDEO_FILTER, occasionId }, occasionId !== undefined);
  return occasionId ? (videos.data ?? []).slice(0, MAX_COUNT_PER_FESTIVAL) : [];
}

type VideoRowProps = { categoryId: string | undefined; festivalIds: string[] };

/** The videos of the user's category, alternating with those of the next two festivals. */
export function VideoRow({ categoryId, festivalIds }: VideoRowProps) {
  const { t } = useTranslation();
  const firstFestivalVideos = useFestivalVideos(festivalIds[0]);
  const secondFestivalVideos = useFestivalVideos(festivalIds[1]);
  return (
    <TemplateRow
      title={t('home.videos')}
      filter={{ ...VIDEO_FILTER, categoryId }}
      seeAllFilter={VIDEO_FILTER}
      extraTemplates={[...firstFestivalVideos, ...secondFestivalVideos]}
    />
  );
}
