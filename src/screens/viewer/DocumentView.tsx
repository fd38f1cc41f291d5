import { type ComponentType, type ReactElement, useState } from 'react';

import { AvailabilityBanner } from './AvailabilityBanner';
import { MediaPlayer } from './MediaPlayer';
import { StatusLayer, UnsupportedFormatNotice } from './StatusLayer';
import { TextPreview } from './TextPreview';
import { type FileProps, usePlaintextUri } from './use-plaintext-uri';
import { type Action, Button } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { CATEGORY_TILES } from '../../components/entries/EntryThumbnail';
import { FileContentStatus } from '../../components/entries/FileContentStatus';
import { type Category, categoryOf } from '../../lib/tree/category';

const PREVIEW_COMPONENTS: Partial<Record<Category, ComponentType<FileProps>>> = {
  text: TextPreview,
  pdf: FilePreview,
  audio: FilePreview,
};

/** The card for a file that is not a photo or video. Nothing is decrypted until the user acts. */
export function DocumentView({
  vault,
  file,
  actions,
}: FileProps & { actions: Action[] }): ReactElement {
  const [isPreviewing, setIsPreviewing] = useState(false);
  const category = categoryOf(file);
  const Preview = PREVIEW_COMPONENTS[category];
  if (Preview && isPreviewing) return <Preview vault={vault} file={file} />;

  return (
    <ScrollContent>
      <EmptyState
        {...CATEGORY_TILES[category]}
        title={file.name}
        message={
          Preview
            ? 'Preview opens it here, without handing it to another app.'
            : 'Export or share it to open it in another app.'
        }
      >
        <AvailabilityBanner vault={vault} file={file} />
        {Preview && (
          <Button
            label="Preview"
            icon="eye-outline"
            variant="primary"
            onPress={() => setIsPreviewing(true)}
          />
        )}
        {actions.map((action) => (
          <Button key={action.label} variant="outlined" {...action} />
        ))}
      </EmptyState>
    </ScrollContent>
  );
}

function FilePreview({ vault, file }: FileProps): ReactElement {
  const content = usePlaintextUri({ vault, file });
  const [hasRenderError, setHasRenderError] = useState(false);
  const { PdfView } = vault.platform;

  if (hasRenderError) return <UnsupportedFormatNotice />;
  if (content.value === undefined) {
    return (
      <StatusLayer>
        <FileContentStatus content={content} fileSize={file.size} />
      </StatusLayer>
    );
  }
  return categoryOf(file) === 'pdf' ? (
    <PdfView uri={content.value} onError={() => setHasRenderError(true)} />
  ) : (
    <MediaPlayer uri={content.value} />
  );
}
