<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Ursa preview</title>
        <link rel="icon" href="data:," />
        <style>
            html,
            body,
            #root {
                display: flex;
                width: 100%;
                height: 100%;
                margin: 0;
                overflow: hidden;
                background: #18181b;
            }

            * {
                scrollbar-width: none;
                user-select: none;
            }

            input {
                outline: none;
            }

            /* react-native-web ignores a switch's thumbColor while it is on. */
            div:has(+ input[role="switch"]) {
                background-color: white !important;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/preview/index.bundle?platform=web"></script>
    </body>
</html>
