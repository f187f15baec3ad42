<section class="card centered">
  <p>{{intro}}</p>
  <h1>{{folderName}}</h1>
  <p>{{planCount}} · {{memberCount}}</p>
  <a class="button" href="wayfinch://invites/{{inviteCode}}">{{openLabel}}</a>
</section>
<section class="centered">
  <p class="caption">{{codeHint}}</p>
  <code>{{inviteCode}}</code>
</section>
