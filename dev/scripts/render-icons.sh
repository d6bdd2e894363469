#!/bin/bash
# Renders the phone projects' PNG icons from assets/icon/icon.svg. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../.."

# Usage: render_icon SIZE_PIXELS CORNER_RADIUS OUTPUT_PATH. A radius of 54 makes a circle.
render_icon() {
  mkdir -p "$(dirname "$3")"
  sed "s/<rect /<rect rx=\"$2\" /" assets/icon/icon.svg | rsvg-convert --width "$1" --output "$3"
}

resources=android/app/src/main/res
for entry in mdpi:100 hdpi:150 xhdpi:200 xxhdpi:300 xxxhdpi:400; do
  density=${entry%:*}
  percent=${entry#*:}
  render_icon $((48 * percent / 100)) 24 "$resources/mipmap-$density/ic_launcher.png"
  render_icon $((48 * percent / 100)) 54 "$resources/mipmap-$density/ic_launcher_round.png"
  render_icon $((120 * percent / 100)) 24 "$resources/drawable-$density/launch_icon.png"
done

catalog=ios/Jumpbag/Images.xcassets
for scale in 1 2 3; do
  render_icon $((120 * scale)) 24 "$catalog/LaunchIcon.imageset/LaunchIcon@${scale}x.png"
done

# The App Store rejects an icon with an alpha channel.
app_icon=$catalog/AppIcon.appiconset/AppIcon.png
render_icon 1024 0 "$app_icon"
convert "$app_icon" -alpha off -strip "PNG24:$app_icon"
