#!/usr/bin/env bash
# Renders the PNG icons of both native projects from assets/logo.svg.
# Requires rsvg-convert (librsvg) and convert (ImageMagick).
set -euo pipefail
cd "$(dirname "$0")/.."

readonly IOS_ASSETS=ios/Checkleaf/Images.xcassets
readonly ANDROID_RESOURCES=android/app/src/main/res
readonly ROUNDED_MASK='roundrectangle 0,0 1023,1023 230,230'
readonly CIRCLE_MASK='circle 511.5,511.5 511.5,0'

render_logo() {
  rsvg-convert --width 1024 --height 1024 assets/logo.svg
}

# Clips the logo to mask and centers it on a transparent square. Sizes are in pixels.
write_masked_logo() {
  local mask=$1 logo_size=$2 image_size=$3 output_path=$4
  render_logo | convert png:- \
    \( -size 1024x1024 xc:black -fill white -draw "$mask" \) \
    -alpha off -compose CopyOpacity -composite -compose Over \
    -resize "${logo_size}x${logo_size}" \
    -background none -gravity center -extent "${image_size}x${image_size}" \
    -strip "PNG32:$output_path"
}

# App Store Connect rejects an icon that has an alpha channel.
render_logo | convert png:- -alpha off -strip "PNG24:$IOS_ASSETS/AppIcon.appiconset/AppIcon.png"

# The launch logo is 96 points wide on both platforms.
write_masked_logo "$ROUNDED_MASK" 192 192 "$IOS_ASSETS/LaunchLogo.imageset/LaunchLogo@2x.png"
write_masked_logo "$ROUNDED_MASK" 288 288 "$IOS_ASSETS/LaunchLogo.imageset/LaunchLogo@3x.png"
write_masked_logo "$ROUNDED_MASK" 384 384 "$ANDROID_RESOURCES/drawable-xxxhdpi/launch_logo.png"

# Launcher icons for API 24 and 25, which have no adaptive icons.
for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  output_directory=$ANDROID_RESOURCES/mipmap-${density_and_size%:*}
  image_size=${density_and_size#*:}
  logo_size=$((image_size * 44 / 48))
  write_masked_logo "$ROUNDED_MASK" "$logo_size" "$image_size" "$output_directory/ic_launcher.png"
  write_masked_logo "$CIRCLE_MASK" "$logo_size" "$image_size" "$output_directory/ic_launcher_round.png"
done
