import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

const FACTS = [
  {
    icon: 'shuffle',
    tone: 'accent',
    title: 'Fair for everyone',
    subtitle: 'Every possible draw is equally likely. The order of the names makes no difference.',
  },
  {
    icon: 'gift-outline',
    tone: 'success',
    title: 'One gift each',
    subtitle:
      'Everyone gives once and gets once. Nobody draws themselves or someone they’re kept apart from.',
  },
  {
    icon: 'eye-off-outline',
    tone: 'violet',
    title: 'Secret from the organizer too',
    subtitle:
      'Giftwink shows the organizer nobody else’s match. On a shared phone, open only your own name.',
  },
] as const;

type SheetProps = ComponentProps<typeof Sheet>;

export type DrawSheetContent = Pick<
  SheetProps,
  'title' | 'message' | 'illustration' | 'footer' | 'children'
>;

export function getHowDrawWorksContent(onClose: () => void): DrawSheetContent {
  return {
    title: 'How the draw works',
    footer: <Button label="Got it" variant="secondary" onPress={onClose} />,
    children: (
      <RowGroup>
        {FACTS.map(({ icon, tone, title, subtitle }) => (
          <Row
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconCircle icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
    ),
  };
}

export function HowDrawWorksSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  return <Sheet {...props} {...getHowDrawWorksContent(props.onClose)} />;
}
