import type { IconName } from '@/components/ui/icons';
import type { RootStackParamList } from '@/navigation/types';
import type { Tone } from '@/theme';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

interface LegalText {
  title: string;
  icon: IconName;
  tone: Tone;
  summary: string;
  sections: { heading: string; body: string }[];
}

type DocumentName = RootStackParamList['LegalDocument']['document'];

export const LEGAL_TEXTS: Record<DocumentName, LegalText> = {
  terms: {
    title: 'Terms of use',
    icon: 'document',
    tone: 'brand',
    summary: 'By using Bellyleaf you agree to these terms.',
    sections: [
      {
        heading: 'Your content',
        body: 'Your photos and words stay yours. You let us store them, and show your posts and comments to the people they are meant for. Share only what you have the right to share.',
      },
      {
        heading: 'Community rules',
        body: 'Spam, harassment, illegal content and harmful health claims are not allowed. You can report or block anyone. Moderators can hide posts, comments and accounts that break these rules.',
      },
      {
        heading: 'Not medical advice',
        body: `${MEDICAL_DISCLAIMER} AI estimates can be wrong.`,
      },
      {
        heading: 'Premium',
        body: "Premium is a monthly subscription, billed by your phone's app store. It renews until you cancel it there, and the store handles refunds. Both plans have daily AI limits. When Premium ends, you keep all your data.",
      },
      {
        heading: 'Leaving',
        body: "You can export your data or delete your account in Settings at any time. Deleting your account doesn't cancel a subscription.",
      },
    ],
  },

  privacy: {
    title: 'Privacy policy',
    icon: 'lock',
    tone: 'gutData',
    summary: 'Your journal is private. Others see only what you share.',
    sections: [
      {
        heading: 'What we store',
        body: 'Your email address or Apple sign-in, profile, meals, photos, gut records and settings. Also what you post, comment, save, follow, block and report, your daily AI usage and your subscription status. We never receive your card details.',
      },
      {
        heading: 'What stays private',
        body: "Your gut records, your weekly and monthly reports, and the meals you haven't posted. No other member or moderator can open them.",
      },
      {
        heading: 'What others see',
        body: 'Members see your name, handle, picture, follows, comments, and your Saved and Want to eat lists. A post shows its photo, dish name, ingredients and caption to all members or to your followers, as you choose. Any member can follow you unless you block them. Moderators see content that is reported.',
      },
      {
        heading: 'What the AI sees',
        body: 'The photo you ask it to analyze, or the dish name and ingredients when nutrition is updated. It never gets your name, email address or gut records.',
      },
      {
        heading: 'No tracking',
        body: 'Bellyleaf has no ads and no analytics. Location data is removed from every photo before we store it.',
      },
      {
        heading: 'Export and deletion',
        body: 'Both are in Settings. A deleted account disappears at once, and its data and photos are erased from our servers within 30 days. We keep only the store numbers and dates of purchases, no longer linked to your account. If you signed in with Apple and Bellyleaf is still listed in your Apple Account settings afterward, remove it there.',
      },
    ],
  },

  disclaimer: {
    title: 'Medical disclaimer',
    icon: 'info',
    tone: 'warning',
    summary: MEDICAL_DISCLAIMER,
    sections: [
      {
        heading: 'Nutrition is an estimate',
        body: "A photo can't show everything in a dish. Never rely on Bellyleaf to spot allergens or to work out a dose of medicine.",
      },
      {
        heading: 'Research is general',
        body: 'Explanations summarize published studies. What was found in a study may not apply to you.',
      },
      {
        heading: 'Patterns are not causes',
        body: "Reports show what you logged around the same time. They can't tell you why you felt that way. Talk to a doctor or dietitian before you cut out foods.",
      },
      {
        heading: 'When to get help',
        body: 'See a doctor if symptoms are severe, keep coming back or worry you. In an emergency, call your local emergency number.',
      },
    ],
  },
};
