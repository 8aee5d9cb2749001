// Generates the launcher, notification and launch screen resources from the logo and the theme's colours.
import {generateAndroidIcons} from './icons/android';
import {generateIosIcons} from './icons/ios';

generateAndroidIcons().then(generateIosIcons);
