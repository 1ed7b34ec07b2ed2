/* The colour variables come from the app's palette when the page is built. */
@import './base.css';
@import './views.css';

@font-face {
  font-family: Ubuntu;
  font-weight: 700;
  src: url('@expo-google-fonts/ubuntu/700Bold/Ubuntu_700Bold.ttf');
}
