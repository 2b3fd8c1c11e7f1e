import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interExtraBold from '../../assets/fonts/Inter-ExtraBold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.medium]: interMedium,
  [fontFamilies.semiBold]: interSemiBold,
  [fontFamilies.bold]: interBold,
  [fontFamilies.extraBold]: interExtraBold,
};
