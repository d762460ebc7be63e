import type { ContactWay } from '@league/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { Glyph } from '../../ui';

export const WAYS: Record<ContactWay, { label: string; glyph: Glyph; prefix: string }> = {
  call: { label: 'Call', glyph: Phone, prefix: 'tel:+' },
  text: { label: 'Text', glyph: MessageSquareText, prefix: 'sms:+' },
  whatsApp: { label: 'WhatsApp', glyph: MessageCircle, prefix: 'https://wa.me/' },
};

export function linkTo(way: ContactWay, internationalNumber: string): string {
  return WAYS[way].prefix + internationalNumber.replace(/\D/g, '');
}
