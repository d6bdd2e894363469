<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f6f6f6">
    <div
      style="
        max-width: 480px;
        margin: 0 auto;
        padding: 24px;
        border-radius: 16px;
        background: #ffffff;
        color: #2b2b2b;
        font:
          16px/1.5 Lato,
          Helvetica,
          Arial,
          sans-serif;
      "
    >
      <h1 style="margin: 0; font-size: 20px">$subject</h1>
      <p>$introduction</p>
      <a
        href="$link_url"
        style="
          display: block;
          padding: 16px;
          border-radius: 12px;
          background: #f7941e;
          color: #1a1a1a;
          font-weight: bold;
          text-align: center;
          text-decoration: none;
        "
        >$link_label</a
      >
      <p style="color: #666666; font-size: 14px">$closing</p>
      <p
        style="
          margin: 0;
          color: #666666;
          font-size: 12px;
          word-break: break-all;
        "
      >
        $link_url
      </p>
    </div>
  </body>
</html>
