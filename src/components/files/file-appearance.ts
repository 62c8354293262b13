import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';
import Sheet from 'lucide-react-native/icons/sheet';

import type { Tone } from '../../theme/tones';

interface FileAppearance {
  icon: LucideIcon;
  tone: Tone;
}

/** The first pattern that matches "<mime> <name>" applies. An extension tells Office formats from other archives. */
const APPEARANCES: [RegExp, FileAppearance][] = [
  [/^application\/pdf /, { icon: FileText, tone: 'danger' }],
  [/^image\//, { icon: Image, tone: 'info' }],
  [/^video\//, { icon: Film, tone: 'pink' }],
  [/^audio\//, { icon: Music, tone: 'pink' }],
  [/\.(xlsx?|ods|numbers|[ct]sv)$/i, { icon: Sheet, tone: 'success' }],
  [/\.(pptx?|odp|key)$/i, { icon: Presentation, tone: 'warning' }],
  [/^text\/|\.(docx?|odt|pages)$/i, { icon: FileText, tone: 'info' }],
  [/\.(zip|7z|rar|tar|t?gz)$/i, { icon: FileArchive, tone: 'warning' }],
];

export function getFileAppearance({ name, mime }: { name: string; mime: string }): FileAppearance {
  return APPEARANCES.find(([pattern]) => pattern.test(`${mime} ${name}`))?.[1] ?? { icon: File, tone: 'neutral' };
}
