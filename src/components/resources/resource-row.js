import { useNavigation } from '@react-navigation/native';

import { ListRow } from '..';
import { estimateReadingMinutes } from '../../domain/articles';
import { formatFileSize } from '../../domain/files';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

export const RESOURCE_ICONS = { article: 'text-box-outline', pdf: 'file-pdf-box', video: 'play-circle-outline' };

/** "Article · 2 min read", "PDF · 240 kB", followed by `note`. */
export function describeResource({ file, kind, wordCount }, note) {
  const readingTime = kind === 'article' && t('resources.readingTime', { count: estimateReadingMinutes(wordCount) });

  return [t(`resources.kinds.${kind}`), readingTime, file && formatFileSize(file.byteCount), note]
    .filter(Boolean)
    .join(' · ');
}

/** A row that opens the resource. */
export function ResourceRow({ note, resource, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon={RESOURCE_ICONS[resource.kind]}
      subtitle={describeResource(resource, note)}
      title={resource.title}
      onPress={() => navigation.navigate(ROUTES.resource, { resourceId: resource.id })}
      {...rowProps}
    />
  );
}
