import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  Callout,
  ListCard,
  ListRow,
  Screen,
  Section,
  TextCard,
  Tile,
  type IconName,
} from '../../design-system';

interface PrivacyItem {
  icon: IconName;
  title: string;
  subtitle: string;
}

// docs/privacy.md lists the same data and recipients. Change both together.

const STORED_ITEMS: readonly PrivacyItem[] = [
  {
    icon: 'notebook-outline',
    title: 'Your diary',
    subtitle: 'Meals, symptoms, notes, challenges, foods, scanned products and settings',
  },
  {
    icon: 'image-outline',
    title: 'Photos that you keep',
    subtitle: 'Without their location or camera details',
  },
  {
    icon: 'heart-outline',
    title: 'Health values',
    subtitle:
      'Only if you connect Health. Sleep, heart rate variability, exercise and period days are read to show beside your symptoms. They are never sent, backed up or exported.',
  },
];

const SPEECH_PROVIDER = Platform.OS === 'android' ? 'your phone’s speech service, usually Google' : 'Apple';

const SENT_ITEMS: readonly PrivacyItem[] = [
  {
    icon: 'camera-outline',
    title: 'A meal photo',
    subtitle: 'To the Sixleaf server, to recognise the foods',
  },
  { icon: 'text', title: 'A meal description', subtitle: 'To the Sixleaf server, to find the foods in it' },
  {
    icon: 'link-variant',
    title: 'A recipe link',
    subtitle: 'To the Sixleaf server, which opens that page for you',
  },
  {
    icon: 'barcode',
    title: 'A barcode',
    subtitle:
      'To Open Food Facts. If details are missing, also to the Sixleaf server, which asks the US Department of Agriculture.',
  },
  {
    icon: 'microphone-outline',
    title: 'Your voice',
    subtitle: `To ${SPEECH_PROVIDER}, only if this phone cannot transcribe it and you have agreed`,
  },
];

function PrivacyList({ items }: { items: readonly PrivacyItem[] }): ReactElement {
  return (
    <ListCard>
      {items.map(({ icon, title, subtitle }) => (
        <ListRow key={title} title={title} subtitle={subtitle} leading={<Tile icon={icon} />} />
      ))}
    </ListCard>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Callout
        icon="lock-outline"
        title="Your diary stays on this phone"
        message="There is no account, tracking or advertising. Symptoms, notes and Health values are never sent anywhere."
      />
      <Section title="Stored on this phone" footnote="All of it is left out of your phone’s cloud backup.">
        <PrivacyList items={STORED_ITEMS} />
      </Section>
      <Section
        title="Sent only when you use it to log a meal"
        footnote="The Sixleaf server keeps none of this. Like any website, each service that your phone contacts can see its internet address."
      >
        <PrivacyList items={SENT_ITEMS} />
      </Section>
      {Platform.OS === 'android' && (
        <TextCard
          title="The barcode scanner"
          paragraphs={[
            'Barcodes are read on this phone by Google’s ML Kit, which can send Google figures about its own use and speed, but not pictures. Sixleaf is set up to block this, though Google offers no official way to.',
          ]}
        />
      )}
      <TextCard
        title="Files that you save"
        paragraphs={[
          'Backups and spreadsheet files go only to the folder that you choose, and have no password. If that folder is in cloud storage, its provider receives them.',
        ]}
      />
      <TextCard
        title="Deleting your data"
        paragraphs={[
          '“Delete all data” in Settings removes everything that Sixleaf stores. So does removing the app.',
        ]}
      />
    </Screen>
  );
}
