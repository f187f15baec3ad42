<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0f1115" />
    <meta property="og:site_name" content="Wayfinch" />
    <meta property="og:title" content="{{title}}" />
    <meta property="og:description" content="{{description}}" />
    <title>{{title}} · Wayfinch</title>
    {{styleElement}}
  </head>
  <body>
    <header><img src="{{mascotUrl}}" alt="" width="96" height="96" />Wayfinch</header>
    <main>{{body}}</main>
  </body>
</html>
