import { Doto_900Black as dotoBlack } from '@expo-google-fonts/doto/900Black'
import { GeistMono_400Regular as geistMonoRegular } from '@expo-google-fonts/geist-mono/400Regular'
import { GeistMono_600SemiBold as geistMonoSemiBold } from '@expo-google-fonts/geist-mono/600SemiBold'
import { Geist_400Regular as geistRegular } from '@expo-google-fonts/geist/400Regular'
import materialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

import { fontFamilies } from './typography.js'

export const fontAssets = {
  [fontFamilies.mono]: geistMonoRegular,
  [fontFamilies.monoBold]: geistMonoSemiBold,
  [fontFamilies.sans]: geistRegular,
  [fontFamilies.display]: dotoBlack,
  MaterialDesignIcons: materialDesignIcons
}
